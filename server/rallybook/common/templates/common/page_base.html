{% load static %}<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#05301D">
<title>{% block title %}{% endblock %} · Rallybook</title>
<link rel="icon" href="{% static 'common/logo.svg' %}">
<link rel="stylesheet" href="{% static 'common/page.css' %}">
{% block head %}{% endblock %}
</head>
<body>
<header class="hero">
  <div class="column">
    <p class="brand"><img src="{% static 'common/logo.svg' %}" alt="" width="32" height="32">Rallybook</p>
    {% block hero %}{% endblock %}
  </div>
</header>
<main class="column">{% block content %}{% endblock %}</main>
<footer class="column">
  <nav aria-label="About Rallybook">
    <a href="/support">Support</a>
    <a href="/privacy">Privacy</a>
    <a href="/terms">Terms</a>
    <a href="/delete-account">Delete account</a>
  </nav>
</footer>
</body>
</html>

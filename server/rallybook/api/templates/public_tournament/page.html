{% extends "common/page_base.html" %}
{% load static %}
{% block title %}{{ name }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex, nofollow">
<link rel="stylesheet" href="{% static 'public_tournament/page.css' %}">
<link rel="stylesheet" href="{% static 'public_tournament/wide.css' %}" media="(min-width: 1100px)">
<script type="module" src="{% static 'public_tournament/page.js' %}"></script>
<noscript><meta http-equiv="refresh" content="20"></noscript>
{% endblock %}

{% block hero %}
<div id="heading" data-refreshed>
  <p class="overline">{{ sport }} · {{ is_knockout|yesno:"Knockout,Round robin" }} · {{ starts_at|date:"j M" }}</p>
  <h1><bdi>{{ name }}</bdi></h1>
</div>
<p id="connection" role="status"><span class="when-online">Updates by itself</span><span class="when-offline">Reconnecting…</span></p>
{% endblock %}

{% block content %}
{% spaceless %}{{ content|safe }}{% endspaceless %}
{% endblock %}

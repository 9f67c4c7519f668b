{% extends "common/page_base.html" %}
{% block title %}Your notifications{% endblock %}
{% block hero %}<h1>Your notifications</h1><p>Results, challenges and requests are answered in the app.</p>{% endblock %}
{% block content %}
<section class="card">
  <a class="button" href="rallybook://notifications">Open Rallybook</a>
  <p class="muted">Reading this on a computer? Open Rallybook on your phone and tap the bell.</p>
</section>
{% endblock %}

{% extends "common/page_base.html" %}
{% block title %}Back soon{% endblock %}
{% block hero %}<h1>We’ll be back soon</h1>{% endblock %}
{% block content %}
<p class="card">Rallybook can’t show this page right now. Try again in a minute.</p>
{% endblock %}

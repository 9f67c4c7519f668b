{% extends "common/page_base.html" %}
{% block title %}Link not active{% endblock %}
{% block head %}<meta name="robots" content="noindex, nofollow">{% endblock %}
{% block hero %}<h1>This link isn’t active</h1>{% endblock %}
{% block content %}
<p class="card">The organiser may have turned it off, or part of it is missing. Ask them for the latest link to the tournament.</p>
{% endblock %}

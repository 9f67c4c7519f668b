{% extends "common/page_base.html" %}
{% block title %}A challenge{% endblock %}
{% block head %}
<meta name="robots" content="noindex">
<meta property="og:title" content="A challenge on Rallybook">
<meta property="og:description" content="Reply, change the time or start scoring.">
{% endblock %}
{% block hero %}<h1>A challenge</h1><p>Reply, change the time or start scoring in the app.</p>{% endblock %}
{% block content %}
<section class="card">
  <a class="button" href="rallybook://challenges/{{ challenge_id }}">Open in Rallybook</a>
  <p class="muted">Only its two players can open it.</p>
</section>
{% endblock %}

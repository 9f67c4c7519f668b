{% extends "common/page_base.html" %}

{% block title %}{{ heading }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex">
<meta property="og:title" content="{{ heading }} on Rallybook">
<meta property="og:description" content="Score matches, get a rating and see where you stand.">
<style>
  .code { font-size: 30px; font-weight: 700; letter-spacing: 2px; text-align: center; user-select: all; }
</style>
{% endblock %}

{% block hero %}
<p class="overline">You’re invited</p>
<h1>{{ heading }}</h1>
<p>Score matches, get a rating and see where you stand.</p>
{% endblock %}

{% block content %}
<a class="button" href="{{ app_url }}">Open in Rallybook</a>
<section class="card">
  <h2>New to Rallybook?</h2>
  <p class="muted">Get it from your phone’s app store, then open this link again. Or enter this code in the app, under {{ menu_path }}.</p>
  <p class="code">{{ code }}</p>
</section>
{% endblock %}

{% extends "common/page_base.html" %}
{% block title %}Delete your account{% endblock %}
{% block hero %}<h1>Check your email</h1><p>We sent a code to {{ email }}. It works for 10 minutes.</p>{% endblock %}
{% block content %}
<form class="card" method="post">
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">Six-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
  <p class="muted">Your profile, ratings and history go for good. This can’t be undone.</p>
  <button class="button danger">Delete my account</button>
  <a class="button secondary" href="/delete-account">Start again</a>
</form>
{% endblock %}

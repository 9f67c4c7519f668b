{% extends "common/page_base.html" %}
{% block title %}Delete your account{% endblock %}
{% block hero %}<h1>Delete your account</h1><p>You don’t need the app. It happens at once, and can’t be undone.</p>{% endblock %}
{% block content %}
<form class="card" method="post">
  <label for="email">The email address that you sign in with</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" placeholder="you@example.com" required{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Email me a code</button>
  <p class="muted">Nothing is deleted until you enter the code.</p>
</form>
{% include "pages/store_notice.html" %}
<section class="card">
  <h2>What goes for good</h2>
  <ul>
    <li>Your name, photo, email address and settings</li>
    <li>Your ratings, streak, achievements and personal bests</li>
    <li>Your friends, challenges, notifications and places in clubs and ladders</li>
  </ul>
  <h2>What stays</h2>
  <ul>
    <li>Other players keep their matches and ratings, and see you as “Former player”</li>
    <li>Matches that you scored and that aren’t confirmed yet are abandoned</li>
    <li>A club that you own passes to its longest-serving organiser or member</li>
    <li>Purchase records and reports are kept, no longer linked to you</li>
  </ul>
</section>
{% endblock %}

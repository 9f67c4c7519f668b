{% extends "common/page_base.html" %}
{% block title %}Terms of use{% endblock %}
{% block hero %}<h1>Terms of use</h1><p>By using Rallybook you agree to these terms with {{ operator_name }}.</p>{% endblock %}
{% block content %}
<section class="card">
  <h2>Your account</h2>
  <p>You must be at least 13, and old enough where you live to agree to these terms. Anyone who can read your email can sign in as you, so keep it safe. You can <a href="/delete-account">delete your account</a> at any time.</p>
</section>
<section class="card">
  <h2>Fair play</h2>
  <ul>
    <li>Enter only real results.</li>
    <li>Don’t harass or impersonate anyone, or use an offensive name, message or picture.</li>
    <li>Don’t try to reach other people’s data or disrupt the service.</li>
  </ul>
  <p>We don’t tolerate abuse. You can block or report a player in the app, and we may remove content or suspend an account that breaks these rules.</p>
</section>
<section class="card">
  <h2>What you add</h2>
  <p>Your names, pictures and messages stay yours. You let us store them and show them to other players as the <a href="/privacy">privacy policy</a> describes. Add only what you have the right to share.</p>
</section>
<section class="card">
  <h2>Results and ratings</h2>
  <p>A result that isn’t disputed within 72 hours is confirmed. Organisers run their own clubs and events, and can correct or void their club’s results. Ratings are for fun, and aren’t an official ranking.</p>
</section>
<section class="card">
  <h2>Membership</h2>
  <p>Scoring and ratings are free. Membership is an optional subscription, bought through the App Store or Google Play at the price shown before you pay. It renews until you cancel it in that store, which also handles refunds. Deleting the app or your account doesn’t cancel it.</p>
  <p>If it lapses, the extras are hidden and your data is kept.</p>
</section>
<section class="card">
  <h2>The service</h2>
  <p>We can’t promise that Rallybook is always available or free of faults, and features may change. You arrange and play your matches at your own risk. Nothing here limits your rights as a consumer.</p>
  <p>Changes to these terms appear on this page. Questions go to {% include "pages/support_link.html" %}.</p>
</section>
{% endblock %}

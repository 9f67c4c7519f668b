{% extends "common/page_base.html" %}
{% block title %}Support{% endblock %}
{% block hero %}<h1>How can we help?</h1><p>Quick answers, and how to reach us.</p>{% endblock %}
{% block content %}
<section class="card">
  <h2>Write to us</h2>
  <p>{{ operator_name }} runs Rallybook. Tell us what happened, and include the version from the foot of Settings.</p>
  <a class="button" href="mailto:{{ support_email }}">Email support</a>
  <p class="muted">{{ support_email }}</p>
</section>
<section class="card">
  <h2>My sign-in code hasn’t arrived</h2>
  <p>Check your spam folder and the spelling of your address. A code works for 10 minutes, and only the newest one counts.</p>
</section>
<section class="card">
  <h2>A match says it isn’t synced</h2>
  <p>It’s safe on your phone, and is sent when you’re next online with the app open. Don’t uninstall the app until then.</p>
</section>
<section class="card">
  <h2>A score is wrong</h2>
  <p>Open the match and dispute it within 72 hours. The person who scored it can then correct it. Once a club match is confirmed, an organiser can correct or void it.</p>
</section>
<section class="card">
  <h2>My rating didn’t change</h2>
  <p>Ratings move when a result is confirmed. Friendlies, matches with a guest and matches that ended early aren’t rated.</p>
</section>
<section class="card">
  <h2>Restoring or cancelling a membership</h2>
  <p>To restore it, open Settings, then Membership. To cancel or ask for a refund, go to the App Store or Google Play, wherever you bought it.</p>
</section>
<section class="card">
  <h2>Someone is bothering me</h2>
  <p>Open their profile to block or report them. They aren’t told.</p>
</section>
{% endblock %}

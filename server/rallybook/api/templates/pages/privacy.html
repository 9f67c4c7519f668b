{% extends "common/page_base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block hero %}<h1>Privacy policy</h1><p>No adverts, no tracking, and your data is never sold.</p>{% endblock %}
{% block content %}
<section class="card">
  <h2>Who we are</h2>
  <p>{{ operator_name }} runs Rallybook and is responsible for the data described here. We use it to provide the app that you signed up for, and to keep it safe. Write to {% include "pages/support_link.html" %}.</p>
</section>
<section class="card">
  <h2>Your email address</h2>
  <p>We use your address to send your sign-in code, then keep only a scrambled fingerprint of it, so that we recognise you next time.</p>
  <p>If you switch on email notifications, we keep the address itself until you switch them off. Other players never see it.</p>
</section>
<section class="card">
  <h2>What else we store</h2>
  <ul>
    <li><b>Profile:</b> your display name, sports, time zone, settings and, if you add one, a photo. We remove location and camera details from pictures.</li>
    <li><b>Play:</b> your matches point by point, the guest names that you enter, ratings, streaks and achievements.</li>
    <li><b>Clubs and people:</b> your clubs, friends, rivals, ladders, tournaments, fixtures, challenges and their messages, disputes, blocks and reports.</li>
    <li><b>Notifications:</b> your inbox, for 180 days, and your phone’s notification token if you allow notifications.</li>
    <li><b>Membership:</b> the store’s purchase reference, the plan and its end date. We never see your payment details.</li>
    <li><b>Devices:</b> a record of each phone or watch that is signed in. Our servers use your IP address to limit abuse, and may log it.</li>
  </ul>
  <p>The app doesn’t read your location or contacts. It keeps recent matches and lists on your phone so that you can score offline.</p>
</section>
<section class="card">
  <h2>Who can see it</h2>
  <ul>
    <li>Your friends, club mates and opponents see your name, photo, ratings and results.</li>
    <li>If an organiser shares a tournament’s public link, anyone with that link sees the entrants’ names and scores.</li>
    <li>A photo or logo can be opened by anyone who has its web address.</li>
    <li>Our staff look at accounts and reports to help you and to deal with abuse.</li>
    <li>Our hosting and email providers handle data for us. Apple or Google handles your purchase.</li>
  </ul>
</section>
<section class="card">
  <h2>Your choices</h2>
  <p>In Settings you can change your profile, switch notifications off, export your matches and delete your account. You can also <a href="/delete-account">delete it on the web</a>.</p>
  <p>We keep your data until then. Deletion removes it at once, except that other players keep their matches with you as “Former player”, and purchase records and reports stay without a link to you. Copies in backups go when those backups expire.</p>
  <p>For a copy of anything else, or to object to how we use it, write to us. You can also complain to your data protection authority.</p>
</section>
{% endblock %}

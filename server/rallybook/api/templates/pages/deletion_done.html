{% extends "common/page_base.html" %}
{% block title %}Account deleted{% endblock %}
{% block hero %}<h1>Your account is deleted</h1><p>Thanks for playing.</p>{% endblock %}
{% block content %}
<section class="card">
  <p>You’re signed out everywhere. To remove what is stored on your phone and watch, uninstall Rallybook.</p>
</section>
{% include "pages/store_notice.html" %}
{% endblock %}

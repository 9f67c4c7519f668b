{% extends "common/page_base.html" %}
{% block title %}No account found{% endblock %}
{% block hero %}<h1>No account found</h1><p>That address has no Rallybook account.</p>{% endblock %}
{% block content %}
<section class="card">
  <p>It may have been deleted already, or you may have signed in with another address.</p>
  <a class="button" href="/delete-account">Try another address</a>
</section>
{% endblock %}

{% extends "common/page_base.html" %}
{% load static %}
{% block title %}{{ name }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex, nofollow">
<link rel="stylesheet" href="{% static 'public_tournament/page.css' %}">
<link rel="stylesheet" href="{% static 'public_tournament/wide.css' %}" media="(min-width: 1100px)">
<script type="module" src="{% static 'public_tournament/page.js' %}"></script>
<noscript><meta http-equiv="refresh" content="20"></noscript>
{% endblock %}

{% block hero %}
<div id="heading" data-refreshed>
  <p class="overline">{{ sport }} · {{ is_knockout|yesno:"Knockout,Round robin" }} · {{ starts_at|date:"j M" }}</p>
  <h1><bdi>{{ name }}</bdi></h1>
</div>
<p id="connection" role="status"><span class="when-online">Updates by itself</span><span class="when-offline">Reconnecting…</span></p>
{% endblock %}

{% block content %}
{% spaceless %}
<nav id="shortcuts" aria-label="Sections" data-refreshed>
  {% if rounds or standing_rows %}
  <a href="#draw">{{ is_knockout|yesno:"Bracket,Standings" }}</a>
  {% if upcoming_cards %}<a href="#schedule">Schedule</a>{% endif %}
  {% if result_cards %}<a href="#results">Results</a>{% endif %}
  {% endif %}
</nav>

<section id="live" data-refreshed>
  {% if champion %}
  <p class="champion"><span class="overline">Champion</span><bdi>{{ champion }}</bdi></p>
  {% elif live_cards %}
  <h2>On court now</h2>
  <div class="cards">{% for card in live_cards %}{% include "public_tournament/fixture.html" with has_round=True %}{% endfor %}</div>
  {% endif %}
</section>

<section id="draw" tabindex="0" aria-label="Draw" data-refreshed>
  {% if rounds %}
  <div class="bracket">
    {% for round in rounds %}
    <div class="round">
      <h2>{{ round.name }}</h2>
      {% for card in round.cards %}<div class="slot">{% include "public_tournament/fixture.html" %}</div>{% endfor %}
    </div>
    {% endfor %}
  </div>
  {% elif standing_rows %}
  {% include "public_tournament/standings.html" %}
  {% else %}
  <div class="card">
    <h2>The draw isn’t out yet</h2>
    <p class="muted">Play starts on {{ starts_at|date:"l j F" }} at {{ starts_at|time:"H:i" }}. {{ entrant_names|length }} entered so far.</p>
    <ul class="entrants">{% for entrant_name in entrant_names %}<li><bdi>{{ entrant_name }}</bdi></li>{% endfor %}</ul>
  </div>
  {% endif %}
</section>

<div id="fixtures" data-refreshed>
  {% if upcoming_cards %}
  <section id="schedule">
    <h2>Coming up</h2>
    <div class="cards">{% for card in upcoming_cards %}{% include "public_tournament/fixture.html" with has_round=True %}{% endfor %}</div>
    {% if later_fixture_count %}<p class="muted">And {{ later_fixture_count }} later match{{ later_fixture_count|pluralize:"es" }}.</p>{% endif %}
  </section>
  {% endif %}
  {% if result_cards %}
  <section id="results">
    <h2>Latest results</h2>
    <div class="cards">{% for card in result_cards %}{% include "public_tournament/fixture.html" with has_round=True %}{% endfor %}</div>
  </section>
  {% endif %}
</div>
{% endspaceless %}
{% endblock %}

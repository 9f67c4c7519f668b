{# Jinja2, because Django’s engine takes several times as long over 128 cards. #}
{% from "public_tournament/fixture.html" import render_card %}
<nav id="shortcuts" aria-label="Sections" data-refreshed>
  {% if rounds or standing_rows %}
  <a href="#draw">{{ "Bracket" if is_knockout else "Standings" }}</a>
  {% if upcoming_cards %}<a href="#schedule">Schedule</a>{% endif %}
  {% if result_cards %}<a href="#results">Results</a>{% endif %}
  {% endif %}
</nav>

<section id="live" data-refreshed>
  {% if champion %}
  <p class="champion"><span class="overline">Champion</span><bdi>{{ champion }}</bdi></p>
  {% elif live_cards %}
  <h2>On court now</h2>
  <div class="cards">{% for card in live_cards %}{{ render_card(card, is_knockout, has_round=true) }}{% endfor %}</div>
  {% endif %}
</section>

<section id="draw" tabindex="0" aria-label="Draw" data-refreshed>
  {% if rounds %}
  <div class="bracket">
    {% for round in rounds %}
    <div class="round">
      <h2>{{ round.name }}</h2>
      {% for card in round.cards %}<div class="slot">{{ render_card(card, is_knockout) }}</div>{% endfor %}
    </div>
    {% endfor %}
  </div>
  {% elif standing_rows %}
  {% include "public_tournament/standings.html" %}
  {% else %}
  <div class="card">
    <h2>The draw isn’t out yet</h2>
    <p class="muted">Play starts on {{ starts_at.strftime("%A %-d %B at %H:%M") }}. {{ entrant_names|length }} entered so far.</p>
    <ul class="entrants">{% for entrant_name in entrant_names %}<li><bdi>{{ entrant_name }}</bdi></li>{% endfor %}</ul>
  </div>
  {% endif %}
</section>

<div id="fixtures" data-refreshed>
  {% if upcoming_cards %}
  <section id="schedule">
    <h2>Coming up</h2>
    <div class="cards">{% for card in upcoming_cards %}{{ render_card(card, is_knockout, has_round=true) }}{% endfor %}</div>
    {% if later_fixture_count %}<p class="muted">And {{ later_fixture_count }} later match{{ "es" if later_fixture_count > 1 }}.</p>{% endif %}
  </section>
  {% endif %}
  {% if result_cards %}
  <section id="results">
    <h2>Latest results</h2>
    <div class="cards">{% for card in result_cards %}{{ render_card(card, is_knockout, has_round=true) }}{% endfor %}</div>
  </section>
  {% endif %}
</div>

{% macro render_card(card, is_knockout, has_round=false) %}
<article class="fixture {{ card.status }}">
  {% if card.status != "bye" %}
  <header>
    <span>{% if card.scheduled_at %}{% if card.status != "live" %}{{ card.scheduled_at.strftime("%a %-d %b %H:%M") }} · {% endif %}Court {{ card.court }}{% endif %}</span>
    {% if card.label %}<b>{{ card.label }}</b>{% elif has_round %}<span>{{ card.round_name }}</span>{% endif %}
  </header>
  {% endif %}
  {% for side in card.sides %}
  <p class="side{% if side.is_winner %} winner{% elif not side.seed %} unknown{% endif %}">
    {% if is_knockout %}<span class="seed">{{ side.seed or "" }}</span>{% endif %}
    <span class="name"><bdi>{{ side.name }}</bdi></span>
    {% if side.is_winner and card.status != "bye" %}<span class="tick" role="img" aria-label="Winner"></span>{% endif %}
    {% for cell in side.cells %}<span class="score{{ ' ahead' if cell.is_ahead }}">{{ cell.score }}{% if cell.tiebreak_points is not none %}<sup>{{ cell.tiebreak_points }}</sup>{% endif %}</span>{% endfor %}
    {% if side.game_points %}<span class="score ahead points">{{ side.game_points }}</span>{% endif %}
  </p>
  {% endfor %}
</article>
{% endmacro %}

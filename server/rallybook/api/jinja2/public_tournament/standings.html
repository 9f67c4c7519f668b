<h2>Standings</h2>
<table class="standings">
  <thead>
    <tr>
      <th scope="col">#</th>
      <th scope="col">Name</th>
      <th scope="col">Won</th>
      <th scope="col">Lost</th>
      {% if sets_heading %}<th scope="col" class="detail">{{ sets_heading }}</th>{% endif %}
      <th scope="col" class="detail">{{ points_heading }}</th>
    </tr>
  </thead>
  <tbody>
    {% for row in standing_rows %}
    <tr>
      <td>{{ row.standing.rank }}</td>
      <th scope="row">
        <bdi>{{ row.name }}</bdi>
        {% if row.is_withdrawn %}<small>Withdrawn</small>{% endif %}
        {% set tiebreak = row.standing.tiebreak %}
        {% if tiebreak %}
        {% if tiebreak.rule == "headToHead" %}<small>Head to head: {{ tiebreak.won }}–{{ tiebreak.lost }}</small>
        {% elif tiebreak.rule == "setRatio" %}<small>{{ sets_heading }} against those level: {{ tiebreak.won }}–{{ tiebreak.lost }}</small>
        {% elif tiebreak.rule == "pointRatio" %}<small>{{ points_heading }} against those level: {{ tiebreak.won }}–{{ tiebreak.lost }}</small>
        {% endif %}
        {% endif %}
      </th>
      <td class="wins">{{ row.standing.matches.won }}</td>
      <td>{{ row.standing.matches.lost }}</td>
      {% if sets_heading %}<td class="detail">{{ row.standing.sets.won }}–{{ row.standing.sets.lost }}</td>{% endif %}
      <td class="detail">{{ row.standing.points.won }}–{{ row.standing.points.lost }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
<p class="muted">Level on wins? The matches between those level decide: wins, then {% if sets_heading %}{{ sets_heading|lower }}, then {% endif %}{{ points_heading|lower }}, then seeding.</p>

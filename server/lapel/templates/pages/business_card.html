{% extends "pages/base.html" %}
{% set name_words = person.name.split() %}
{% set position = [person.title, person.company] | select | join(" · ") %}
{% block title %}{{ person.name }}{% endblock %}
{% block metadata %}
{{ super() }}
<meta property="og:title" content="{{ person.name }}">
<meta property="og:description" content="{{ position or organization.name }}">
<link rel="stylesheet" href="/static/business_card.css">
{% endblock %}
{% block content %}
<section class="card centered">
  {% if photo_url %}
  <img class="avatar" src="{{ photo_url }}" alt="">
  {% else %}
  <div class="avatar" aria-hidden="true">
    {%- for word in name_words[:1] + name_words[1:][-1:] %}{{ word[0] | upper }}{% endfor -%}
  </div>
  {% endif %}
  <div>
    <h1>{{ person.name }}</h1>
    <p class="secondary">{{ position }}</p>
  </div>
  {% if person.interests %}
  <p class="interests">
    {% for interest in person.interests %}<span class="chip">{{ interest | capitalize }}</span>{% endfor %}
  </p>
  {% endif %}
  {% if person.bio %}<p class="biography">{{ person.bio }}</p>{% endif %}
  <a class="button" href="/cards/{{ person.card_token }}.vcf">Save to contacts</a>
  <a class="button muted" href="lapel://cards/{{ person.card_token }}">Open in Lapel</a>
</section>
<section class="card">
  <a class="contact-detail" href="mailto:{{ person.email }}">
    <strong>{{ person.email }}</strong><span class="secondary">Email</span>
  </a>
  {% if person.phone %}
  <a class="contact-detail" href="tel:{{ person.phone | replace(' ', '') }}">
    <strong>{{ person.phone }}</strong><span class="secondary">Phone</span>
  </a>
  {% endif %}
</section>
{% endblock %}

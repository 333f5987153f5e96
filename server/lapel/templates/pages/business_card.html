{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_app_button, render_row %}
{% set name_words = person.name.split() %}
{% set position = [person.title, person.company] | select | join(" · ") %}
{% block title %}{{ person.name }}{% endblock %}
{% block metadata %}
{{ super() }}
<meta property="og:title" content="{{ person.name }}">
<meta property="og:description" content="{{ position or organization.name }}">
{% if photo_url %}
<meta property="og:image" content="{{ public_url }}{{ photo_url }}">
{% endif %}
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
    {% for interest in person.interests %}<span class="chip">{{ organization.format_tag(interest) }}</span>{% endfor %}
  </p>
  {% endif %}
  {% if person.bio %}<p class="multiline">{{ person.bio }}</p>{% endif %}
  <p class="button-row">
    <a class="button" href="/cards/{{ person.card_token }}.vcf">Save to contacts</a>
    {{ render_app_button("cards/" ~ person.card_token, "Open in the app", "muted") }}
  </p>
</section>
<section class="card">
  <a class="row" href="mailto:{{ person.email | urlencode | replace('%40', '@') }}">{{ render_row("mail", person.email, "Email") }}</a>
  {% if person.phone %}
  <a class="row" href="tel:{{ person.phone | replace(' ', '') }}">{{ render_row("mobile", person.phone, "Phone") }}</a>
  {% endif %}
</section>
{% endblock %}

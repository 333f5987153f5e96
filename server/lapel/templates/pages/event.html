{% extends "pages/shared_content.html" %}
{% set page_path = "events/" ~ event.id ~ "/view" %}
{% set start_text = format_instant(event.starts_at, event.timezone) %}
{% set summary = start_text ~ " · " ~ event.venue_name ~ ". " ~ event.description %}
{% block title %}{{ event.title }}{% endblock %}
{% block content %}
<section class="card">
  {% if cover_url %}
  <img class="cover" src="{{ cover_url }}" alt="">
  {% endif %}
  {% if event.cancelled_at %}
  <p><span class="chip danger">Cancelled</span></p>
  {% elif has_ended %}
  <p><span class="chip">Ended</span></p>
  {% endif %}
  <h1>{{ event.title }}</h1>
  <dl class="facts">
    <dt>Starts</dt>
    <dd>{{ start_text }}</dd>
    <dt>Ends</dt>
    <dd>{{ format_instant(event.ends_at, event.timezone) }}</dd>
    <dt>Venue</dt>
    <dd>{{ event.venue_name }}<br><span class="secondary">{{ event.venue_address }}</span></dd>
  </dl>
  <a class="button" href="lapel://{{ page_path }}">Open in the app</a>
  {% if not event.cancelled_at and not has_ended %}
  <a class="button muted" href="/events/{{ event.id }}/calendar.ics">Add to calendar</a>
  {% endif %}
</section>
{% if event.description %}
<section class="card prose">
  <h2>About this event</h2>
  <p class="multiline">{{ event.description }}</p>
</section>
{% endif %}
{% endblock %}

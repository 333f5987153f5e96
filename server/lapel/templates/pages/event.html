{% extends "pages/shared_content.html" %}
{% from "pages/macros.html" import render_app_button, render_row %}
{% set page_path = "events/" ~ event.id ~ "/view" %}
{% set local_start = event.starts_at.astimezone(ZoneInfo(event.timezone)) %}
{% set local_end = event.ends_at.astimezone(local_start.tzinfo) %}
{% set dates_text = [format_date(local_start), format_date(local_end)] | unique | join(" – ") %}
{% set times_text = local_start.strftime("%-I:%M %p") ~ " – " ~ local_end.strftime("%-I:%M %p %Z") %}
{% set summary = ("Cancelled · " if event.cancelled_at else "") ~ format_instant(event.starts_at, event.timezone) ~ " · " ~ event.venue_name ~ ". " ~ event.description %}
{% block title %}{{ event.title }}{% endblock %}
{% block content %}
<section class="card">
  <div class="cover">
    {% if cover_url %}<img src="{{ cover_url }}" alt="">{% endif %}
    <p class="date-badge" aria-hidden="true">
      <small class="secondary">{{ local_start.strftime("%b") }}</small>{{ local_start.day }}
    </p>
    {% if event.cancelled_at %}
    <p class="chip danger">Cancelled</p>
    {% elif has_ended %}
    <p class="chip">Ended</p>
    {% endif %}
  </div>
  <h1>{{ event.title }}</h1>
  <p class="row">{{ render_row("calendar", dates_text, times_text) }}</p>
  <p class="row">{{ render_row("pin", event.venue_name, event.venue_address) }}</p>
  <p class="button-row">
    {{ render_app_button(page_path, "Open in the app") }}
    {% if not event.cancelled_at and not has_ended %}
    <a class="button muted" href="/events/{{ event.id }}/calendar.ics">Add to calendar</a>
    {% endif %}
  </p>
</section>
{% if event.description %}
<section class="card">
  <h2>About this event</h2>
  <p class="multiline">{{ event.description | link_urls }}</p>
</section>
{% endif %}
{% endblock %}

{% extends "pages/shared_content.html" %}
{% from "pages/macros.html" import render_app_button, render_message, render_row %}
{% set page_path = "" %}
{% set summary = "Your membership, events and contacts are in the Lapel app." %}
{% set cover_url = none %}
{% block title %}Welcome{% endblock %}
{% block content %}
<section class="card">
  {{ render_message("mobile", self.title(), summary) }}
  {{ render_app_button(page_path) }}
</section>
<section class="card">
  <p class="row">{{ render_row("calendar", "Events", "Register, plan your day and check in") }}</p>
  <p class="row">{{ render_row("card", "Membership", "Join, renew and carry your card") }}</p>
  <p class="row">{{ render_row("chat", "Network", "Swap business cards and keep in touch") }}</p>
</section>
{% endblock %}

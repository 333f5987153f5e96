{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_message, render_row %}
{% set tone, icon_name, heading, explanation = {
  "active": ("success", "check", "Active member", "Member benefits apply."),
  "grace": ("warning", "check", "Grace period", "Renewal is due. Member benefits still apply."),
  "expired": ("danger", "cross", "Expired", "Member benefits no longer apply."),
  "pending": ("muted", "clock", "Pending", "Member benefits start once the dues are paid."),
}[status] %}
{% block title %}Membership check{% endblock %}
{% block content %}
<section class="card">
  {{ render_message(icon_name, heading, explanation, tone) }}
</section>
<section class="card">
  <p class="row">{{ render_row("person", name, "Name") }}</p>
  <p class="row">{{ render_row("card", tier, "Membership tier") }}</p>
  <p class="row">{{ render_row("calendar", format_date(today), "Date of this check") }}</p>
</section>
{% endblock %}
{% block store_links %}{% endblock %}

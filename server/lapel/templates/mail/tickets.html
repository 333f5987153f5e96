{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_details, render_panel, render_subheading %}
{% block preheader %}{{ event_rows[1:] | map("last") | join(" · ") }}{% endblock %}
{% block content %}
<p>
  {% if sender %}
  {{ sender.name or sender.email }} {{ "transferred a ticket to you" if is_transferred else "registered you for this event" }}.
  {% else %}
  You’re registered.
  {% endif %}
  Show {{ "this code" if tickets | length == 1 else "one code per person" }} at the door, from this email or in the app.
</p>
{{ render_details(event_rows) }}
{% for ticket in tickets %}
{% call render_panel() %}
<p style="margin: 8px 0 12px; text-align: center;">
  <strong style="font-size: 17px;">{{ ticket.holder.name }}</strong><br>
  <span class="secondary" style="color: #586784;">{{ ticket_type_name }}{% if seat_count > 1 %} · Seat {{ ticket.seat_number }} of {{ seat_count }}{% endif %}</span>
</p>
<p style="margin: 0; text-align: center;"><img src="{{ attach_qr_code(ticket.code) }}" alt="QR code of ticket {{ ticket.grouped_code }}" width="220" height="220" style="border-radius: 12px;"></p>
<p style="margin: 4px 0 8px; font-weight: bold; letter-spacing: 2px; text-align: center;">{{ ticket.grouped_code }}</p>
{% endcall %}
{% endfor %}
{{ render_button("View event", public_url ~ "/events/" ~ event_id ~ "/view") }}
{% if receipt_rows %}
{{ render_subheading("Receipt") }}
{{ render_details(receipt_rows) }}
{% endif %}
{% endblock %}

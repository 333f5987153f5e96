{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_details, render_subheading %}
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
<div style="margin: 16px 0; padding: 8px 16px; border: 1px dashed #9FADC8; border-radius: 14px; text-align: center;">
  <p style="margin: 8px 0 0;"><strong>{{ ticket.holder.name }}</strong> · {{ ticket_type_name }}{% if seat_count > 1 %} · Seat {{ ticket.seat_number }} of {{ seat_count }}{% endif %}</p>
  <img src="{{ attach_qr_code(ticket.code) }}" alt="QR code of ticket {{ ticket.grouped_code }}" width="220" height="220">
  <p style="margin: 0 0 8px; font-weight: 700; letter-spacing: 2px;">{{ ticket.grouped_code }}</p>
</div>
{% endfor %}
{% if receipt_rows %}
{{ render_subheading("Receipt") }}
{{ render_details(receipt_rows) }}
{% endif %}
{{ render_button("View event", public_url ~ "/events/" ~ event_id ~ "/view") }}
{% endblock %}

{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_details, render_subheading %}
{% block content %}
<p>Your seats are held until the due date. Include the reference with your payment, and we’ll send your tickets when it arrives.</p>
{{ render_details(invoice_rows) }}
{{ render_subheading("How to pay") }}
<p style="white-space: pre-line;">{{ organization.payment_instructions }}</p>
{{ render_details(event_rows) }}
{% endblock %}

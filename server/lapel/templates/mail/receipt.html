{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_details %}
{% block content %}
<p>Thank you. We received your payment.</p>
{{ render_details(receipt_rows) }}
{% endblock %}

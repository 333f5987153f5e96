{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_details %}
{% block preheader %}Thank you. We received your payment.{% endblock %}
{% block content %}
<p>{{ self.preheader() }}</p>
{{ render_details(receipt_rows) }}
{% endblock %}

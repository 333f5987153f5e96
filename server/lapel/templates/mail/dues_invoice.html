{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_details, render_subheading %}
{% block heading %}Your membership invoice{% endblock %}
{% block content %}
<p>Include the reference with your payment. Your membership card updates as soon as we record it.</p>
{{ render_details([("For", description), ("Amount", amount), ("Reference", reference)]) }}
{{ render_subheading("How to pay") }}
<p style="white-space: pre-line;">{{ instructions }}</p>
{% endblock %}

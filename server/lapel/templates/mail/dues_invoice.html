{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_details, render_multiline_text, render_subheading %}
{% block preheader %}{{ amount }} for {{ description }}{% endblock %}
{% block heading %}Your membership invoice{% endblock %}
{% block content %}
<p>Include the reference with your payment. Your membership card updates as soon as we record it.</p>
{{ render_details([("For", description), ("Amount due", amount), ("Reference", reference)]) }}
{{ render_subheading("How to pay") }}
{{ render_multiline_text(instructions) }}
{% endblock %}

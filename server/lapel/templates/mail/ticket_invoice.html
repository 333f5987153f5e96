{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_details, render_multiline_text, render_subheading %}
{% block preheader %}Your seats are held until the due date.{% endblock %}
{% block content %}
<p>{{ self.preheader() }} Include the reference with your payment, and we’ll send your tickets when it arrives.</p>
{{ render_details(invoice_rows) }}
{# Staff can remove the instructions while this mail is queued. #}
{% if organization.payment_instructions %}
{{ render_subheading("How to pay") }}
{{ render_multiline_text(organization.payment_instructions) }}
{% endif %}
{{ render_subheading("When and where") }}
{{ render_details(event_rows) }}
{% endblock %}

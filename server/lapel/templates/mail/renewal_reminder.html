{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_details %}
{% block preheader %}{{ body }}{% endblock %}
{% block content %}
<p>{{ body }}</p>
{{ render_details([("Member no.", member_number), ("Tier", tier)] + ([("Dues", dues)] if dues else [])) }}
{{ render_button("Renew in the app", public_url ~ "/membership") }}
{% if not is_claimed %}
<p class="secondary" style="color: #586784;">New to the Lapel app? Your account is ready. Enter this email address and choose “Email me a sign-in link”.</p>
{% endif %}
{% endblock %}

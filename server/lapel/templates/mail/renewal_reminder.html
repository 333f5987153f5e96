{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_details %}
{% block content %}
<p>{{ body }}</p>
{{ render_details([("Member number", member_number), ("Tier", tier)] + ([("Dues", dues)] if dues else [])) }}
{{ render_button("Renew in the app", public_url ~ "/membership") }}
{% if not is_claimed %}
<p>New to the Lapel app? Your account is ready: ask for a sign-in link with this email address.</p>
{% endif %}
{% endblock %}

{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_details %}
{% block content %}
<p style="white-space: pre-line;">{{ body }}</p>
{{ render_details(event_rows) }}
{{ render_button("View event", public_url ~ "/events/" ~ event_id ~ "/view") }}
{% endblock %}

{% extends "mail/notice.html" %}
{% from "mail/macros.html" import render_button, render_details %}
{% block content %}
{{ super() }}
{{ render_details(event_rows) }}
{{ render_button("View event", public_url ~ "/events/" ~ event_id ~ "/view") }}
{% endblock %}

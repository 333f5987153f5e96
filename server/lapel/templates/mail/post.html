{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button %}
{% block content %}
{# `render_markdown` produced `body_html`, and escaped the author's own HTML. #}
{{ body_html | safe | replace('<img ' | safe, '<img style="max-width: 100%; border-radius: 12px;" ' | safe) }}
{{ render_button("Read in the app", public_url ~ "/posts/" ~ post_id ~ "/view") }}
{% endblock %}

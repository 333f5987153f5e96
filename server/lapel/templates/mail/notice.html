{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_multiline_text %}
{% block preheader %}{{ body | truncate(140) }}{% endblock %}
{% block content %}
{{ render_multiline_text(body) }}
{% endblock %}

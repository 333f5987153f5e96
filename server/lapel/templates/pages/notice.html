{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_message %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section class="card">
  {% if status_code == 200 %}
  {{ render_message("check", heading, message, "success") }}
  {% else %}
  {{ render_message("alert", heading, message) }}
  <a class="button muted" href="/">Go to the home page</a>
  {% endif %}
</section>
{% endblock %}
{% block store_links %}{% endblock %}

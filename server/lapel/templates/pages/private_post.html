{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_app_button, render_message %}
{% block title %}This post isn’t public{% endblock %}
{% block content %}
<section class="card">
  {{ render_message("lock", self.title(), "It’s for members only, or it was removed. Members read their news in the app.") }}
  {{ render_app_button("posts/" ~ post_id ~ "/view") }}
</section>
{% endblock %}

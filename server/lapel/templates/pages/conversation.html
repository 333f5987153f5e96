{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_app_button, render_message %}
{% block title %}Reply in the app{% endblock %}
{% block content %}
<section class="card">
  {{ render_message("chat", self.title(), "On your phone, open Lapel and choose Messages.") }}
  {{ render_app_button("conversations/" ~ conversation_id) }}
</section>
{% endblock %}

{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_app_button, render_message %}
{% block title %}Renew in the app{% endblock %}
{% block content %}
<section class="card">
  {{ render_message("card", self.title(), "On your phone, open Lapel, choose Me and tap your membership card.") }}
  {{ render_app_button("membership") }}
</section>
{% endblock %}

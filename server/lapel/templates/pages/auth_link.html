{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_app_button, render_message %}
{% block title %}Continue in the app{% endblock %}
{% block content %}
<section class="card">
  {{ render_message("mobile", self.title(), "Open this link on a phone that has Lapel installed.") }}
  {{ render_app_button("auth/link/" ~ token) }}
</section>
<section class="card centered">
  <p>
    <strong>Reading this on another device?</strong><br>
    <span class="secondary">
      {% if has_code %}
      Type the 6-digit code from the email into the app on your phone.
      {% else %}
      Open the app on your phone, and choose “Email me a sign-in link”.
      {% endif %}
    </span>
  </p>
</section>
{% endblock %}

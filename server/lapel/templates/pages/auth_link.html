{% extends "pages/base.html" %}
{% block title %}Continue in the app{% endblock %}
{% block content %}
<section class="card centered">
  <h1>Continue in the app</h1>
  <p class="secondary">Open this link on a phone that has Lapel installed.</p>
  <a class="button" href="lapel://auth/link/{{ token }}">Open Lapel</a>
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

{% extends "pages/base.html" %}
{% block title %}Your membership{% endblock %}
{% block content %}
<section class="card centered">
  <h1>Renew in the app</h1>
  <p class="secondary">On your phone, open Lapel, choose Me and tap your membership card.</p>
  <a class="button" href="lapel://membership">Open Lapel</a>
</section>
{% endblock %}

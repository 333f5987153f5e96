{% extends "pages/base.html" %}
{% block title %}Your messages{% endblock %}
{% block content %}
<section class="card centered">
  <h1>Reply in the app</h1>
  <p class="secondary">On your phone, open Lapel and choose Messages.</p>
  <a class="button" href="lapel://conversations/{{ conversation_id }}">Open Lapel</a>
</section>
{% endblock %}

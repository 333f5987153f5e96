{% extends "pages/base.html" %}
{% block title %}This post isn’t public{% endblock %}
{% block content %}
<section class="card centered">
  <h1>This post isn’t public</h1>
  <p class="secondary">If it was shared with members, sign in to the app to read it.</p>
  <a class="button" href="lapel://posts/{{ post_id }}/view">Open in the app</a>
</section>
{% endblock %}

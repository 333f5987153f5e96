{% extends "pages/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section class="card centered">
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ message }}</p>
</section>
{% endblock %}

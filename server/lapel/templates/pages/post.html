{% extends "pages/shared_content.html" %}
{% set page_path = "posts/" ~ post.id ~ "/view" %}
{% set summary = body | striptags %}
{% set cover_url = none %}
{% block title %}{{ post.title }}{% endblock %}
{% block content %}
<article class="card">
  <p><span class="chip">{{ post.kind | capitalize }}</span></p>
  <h1>{{ post.title }}</h1>
  <p class="secondary">{{ format_instant(post.published_at, organization.timezone) }}</p>
  <div class="prose">{{ body }}</div>
</article>
<a class="button" href="lapel://{{ page_path }}">Open in the app</a>
{% endblock %}

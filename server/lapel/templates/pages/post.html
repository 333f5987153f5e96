{% extends "pages/shared_content.html" %}
{% from "pages/macros.html" import render_app_button %}
{% set page_path = "posts/" ~ post.id ~ "/view" %}
{% set summary = post.excerpt %}
{% block title %}{{ post.title }}{% endblock %}
{% block content %}
<article class="card">
  <p class="row">
    <span class="chip">{{ post.kind | capitalize }}</span>
    <small class="secondary">{{ format_date(post.published_at.astimezone(ZoneInfo(organization.timezone))) }}</small>
  </p>
  <h1>{{ post.title }}</h1>
  <div class="prose">{{ body }}</div>
</article>
{{ render_app_button(page_path, "Open in the app") }}
{% endblock %}

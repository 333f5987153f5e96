<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#24375C">
    <title>{% block title %}{% endblock %} · {{ organization.name }}</title>
    {% block metadata %}
    <meta name="robots" content="noindex">
    {% endblock %}
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/pages.css">
  </head>
  <body>
    <header>
      <img src="{{ organization.logo_url or '/static/logo.svg' }}" alt="" width="40" height="40">
      {{ organization.name }}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>

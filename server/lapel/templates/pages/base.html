<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#24375C">
    <title>{% block title %}{% endblock %} · {{ organization.name }}</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/pages.css">
    {% block metadata %}
    <meta name="robots" content="noindex">
    {% endblock %}
  </head>
  <body>
    <header>
      <a href="/">
        <img src="{{ organization.logo_url or '/static/logo.svg' }}" alt="" width="40" height="40">
        {{ organization.name }}
      </a>
    </header>
    <main>
      {% block content %}{% endblock %}
      {% block store_links %}
      {% if app_store_url or play_store_url %}
      <section class="card">
        <p class="row">
          <img src="/static/logo.svg" alt="" width="44" height="44">
          <span><strong>Get the Lapel app</strong><small class="secondary">For members and guests</small></span>
        </p>
        <p class="button-row">
          {% if app_store_url %}<a class="button muted" href="{{ app_store_url }}">App Store</a>{% endif %}
          {% if play_store_url %}<a class="button muted" href="{{ play_store_url }}">Google Play</a>{% endif %}
        </p>
      </section>
      {% endif %}
      {% endblock %}
    </main>
    <footer class="secondary">
      {% if organization.support_email %}<a href="mailto:{{ organization.support_email }}">Contact us</a>{% endif %}
      {% if organization.terms_url %}<a href="{{ organization.terms_url }}">Terms</a>{% endif %}
      {% if organization.privacy_url %}<a href="{{ organization.privacy_url }}">Privacy</a>{% endif %}
    </footer>
  </body>
</html>

{% extends "pages/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block metadata %}
{{ super() }}
<link rel="stylesheet" href="/static/account_deletion.css">
{% endblock %}
{% block content %}
<section class="card">
  <h1>Delete your Lapel account</h1>
  <div>
    <h2>What you lose</h2>
    <ul class="secondary">
      <li>Your profile, photo, business card, contacts and notes.</li>
      <li>Your membership of {{ organization.name }}. Dues aren’t refunded.</li>
      <li>Your seats at upcoming events, unpaid orders and waitlist places. A seat you bought is refunded only before the event’s refund deadline.</li>
    </ul>
  </div>
  <div>
    <h2>What stays</h2>
    <ul class="secondary">
      <li>Your guests’ tickets.</li>
      <li>Payment records, without your name, for our accounting.</li>
      <li>Other people’s notes and, unless you delete them too, your messages. Both show “Deleted user”.</li>
    </ul>
  </div>
</section>
{# The fragment scrolls to the next step, which is below the first screen on a phone. #}
<form id="form" class="card" method="post" action="{% block action %}{% endblock %}#form">
  {% if error_message is defined %}
  <p class="error danger" role="alert">{{ error_message }}</p>
  {% endif %}
  {% block fields %}{% endblock %}
</form>
{% endblock %}
{% block store_links %}{% endblock %}

{% extends "pages/base.html" %}
{% block title %}Unsubscribe{% endblock %}
{% block content %}
<form class="card centered" method="post">
  <h1>Unsubscribe?</h1>
  <p class="secondary">You’ll stop getting emails and notifications about {{ category_label }}. Tickets, receipts and sign-in links still arrive.</p>
  <button class="button">Unsubscribe</button>
</form>
{% endblock %}

{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_message %}
{% block title %}Unsubscribe{% endblock %}
{% block content %}
<form class="card" method="post">
  {{ render_message("mail", "Unsubscribe?", "You’ll stop getting emails and notifications about " ~ category_label ~ ". Tickets, receipts and sign-in links still arrive.") }}
  <button class="button">Unsubscribe</button>
</form>
{% endblock %}
{% block store_links %}{% endblock %}

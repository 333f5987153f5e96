{% extends "mail/challenges/base.html" %}
{% block introduction %}Enter this code in the Lapel app to use this address for your account.{% endblock %}

{% extends "mail/challenges/base.html" %}
{% block introduction %}Enter this code in the Lapel app to choose a new password.{% endblock %}

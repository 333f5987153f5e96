{% extends "mail/challenges/base.html" %}
{% block introduction %}Enter this code in the Lapel app to sign in.{% endblock %}

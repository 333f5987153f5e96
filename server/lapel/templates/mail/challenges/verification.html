{% extends "mail/challenges/base.html" %}
{% block introduction %}Welcome! To verify your address, enter this code in the Lapel app, under Me.{% endblock %}

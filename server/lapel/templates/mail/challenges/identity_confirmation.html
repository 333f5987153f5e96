{% extends "mail/challenges/base.html" %}
{% block introduction %}Enter this code to confirm a change to your account.{% endblock %}
{% block link %}{% endblock %}

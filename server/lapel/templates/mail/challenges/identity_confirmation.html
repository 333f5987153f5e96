{% extends "mail/challenges/base.html" %}
{% block introduction %}Enter this code to confirm a change to your account, or its deletion.{% endblock %}
{% block link %}{% endblock %}

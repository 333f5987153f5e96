{% extends "mail/base.html" %}
{% from "mail/macros.html" import render_button, render_panel %}
{% block preheader %}{{ self.introduction() }}{% endblock %}
{% block content %}
<p>{% block introduction %}{% endblock %}</p>
{% call render_panel() %}
<p style="margin: 8px 0; font-size: 30px; line-height: 36px; font-weight: bold; letter-spacing: 6px; text-align: center;">{{ code }}</p>
{% endcall %}
{% block link %}
<p>Or, on your phone, use this link:</p>
{{ render_button("Continue in the app", public_url ~ "/auth/link/" ~ token) }}
{% endblock %}
<p class="secondary" style="color: #586784;">It works once, for 15 minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.</p>
{% endblock %}
